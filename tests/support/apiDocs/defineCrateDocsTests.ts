import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ApiPage } from '@/lib/apiDocs/ApiPage';
import { searchDocs } from '@/lib/docSearch/searchDocs';
import { getFullCode, getVisibleCode } from '@/lib/learn/Listing';
import type { SystemServices } from '@/services/Services';

import { formatManifest } from '../loopbackRegistry';
import { createTestProject, startTestApp } from '../testApp';
import {
  getDescriptionText,
  listExamples,
  listItemLinks,
  listItemRows,
  listItems,
  listRows,
} from './pageQueries';

const SHAPES_SOURCE = readFileSync(join(__dirname, 'shapes.rs'), 'utf8');

/** The fields of rustdoc's JSON that every version of its format has. */
interface RustdocJson {
  index: Record<
    string,
    {
      name: string;
      docs: string | null;
      inner: object;
      span: { filename: string; begin: number[] } | null;
    }
  >;
}

/** Checks the documentation of a project's own crate, as the Rust of `createServices` writes it. */
export function defineCrateDocsTests(createServices: () => Promise<SystemServices>) {
  async function openShapes() {
    const app = await startTestApp(await createServices());
    const project = await createTestProject(app, 'shapes', {
      'Cargo.toml': formatManifest('shapes'),
      'src/lib.rs': SHAPES_SOURCE,
    });
    return {
      ...app,
      ...project,
      readPage: async (path: string) => (await app.stores.apiDocs.getState().readPage(path))!.page,
      runTool: (program: string, args: string[], env = {}) =>
        app.system.processRunner.runCommand({ program, args, env, cwd: project.directory }),
    };
  }

  test('has each documented item with the name, line and summary in rustdoc’s JSON', async () => {
    const { readPage, readText, runTool } = await openShapes();
    const jsonArgs = [
      '-Zunstable-options',
      '--output-format=json',
      '--edition=2024',
      '--out-dir=.',
    ];
    await runTool('rustdoc', ['src/lib.rs', '--crate-name=shapes', ...jsonArgs], {
      RUSTC_BOOTSTRAP: '1',
    });
    const { index } = JSON.parse(await readText('shapes.json')) as RustdocJson;
    const expectedItems = Object.values(index)
      .filter(({ docs, span }) => docs !== null && span?.filename === 'src/lib.rs')
      .map(({ name, docs, span, inner }) => ({
        name,
        // The HTML has no link to the source of these.
        lineNumber: 'struct_field' in inner || 'variant' in inner ? undefined : span!.begin[0],
        text: expect.stringContaining(/^[\w ]+/.exec(docs!)![0]) as string,
      }));
    async function readPageTree(path: string): Promise<ApiPage[]> {
      const page = await readPage(path);
      const rows = path.endsWith('/index') ? listItemRows(page.members) : [];
      const trees = await Promise.all(
        rows.map(({ target }) => readPageTree(target!.replace('api/', ''))),
      );
      return [page, ...trees.flat()];
    }

    const items = (await readPageTree('shapes/index')).flatMap(listItems);

    expect(expectedItems).toHaveLength(18);
    expect(
      items.map((item) => ({
        name: item.name,
        lineNumber: item.source?.lineNumber,
        text: getDescriptionText(item),
      })),
    ).toEqual(expect.arrayContaining(expectedItems));
  });

  test('gives an example its hidden lines, so that it runs', async () => {
    const { readPage, runTool, writeText } = await openShapes();
    const page = await readPage('shapes/struct.Polygon');
    const [example] = listExamples(page.getDetail('method.new')!);
    await writeText('src/main.rs', getFullCode(example!));

    const result = await runTool('cargo', ['run', '--offline', '--quiet']);

    expect(getVisibleCode(example!)).toMatch(/^let polygon.*\nlines"\);\n\nassert_eq.*;$/);
    expect(result).toEqual({ exitCode: 0, stdout: '', stderr: '' });
  });

  test('keeps the `no_run` of an example', async () => {
    const { readPage } = await openShapes();

    const { item } = await readPage('shapes/units/fn.convert');

    expect(listExamples(item)).toMatchObject([{ markers: ['no_run'] }]);
  });

  test('links to pages of the crate and of std', async () => {
    const { readPage } = await openShapes();

    const { item } = await readPage('shapes/struct.Polygon');

    expect(new Set(listItemLinks(item))).toEqual(
      new Set([
        'api/alloc/string/struct.String',
        'api/alloc/vec/struct.Vec',
        'api/shapes/enum.Corner',
      ]),
    );
  });

  test('lists the methods that a type has through Deref', async () => {
    const { readPage } = await openShapes();

    const { members } = await readPage('shapes/struct.Polygon');

    expect(listRows(members)).toContain('Methods from Deref<Target = [Corner]>');
    expect(listItemRows(members)).toContainEqual(
      expect.objectContaining({ name: 'len', suffix: '(&self) -> usize' }),
    );
  });

  test('finds a method of a documented crate by its path', async () => {
    const { readPage, stores } = await openShapes();
    await readPage('shapes/index');

    const indexes = await stores.docSearch.getState().loadCrateIndexes();

    expect(searchDocs(indexes, 'polygon new')[0]).toEqual({
      address: 'api/shapes/struct.Polygon#method.new',
      title: 'Polygon::new',
      context: 'shapes',
      kind: 'method',
    });
  });
}
