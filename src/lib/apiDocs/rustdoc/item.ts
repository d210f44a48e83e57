import type { Element } from 'domhandler';

import { convertHtml, type HtmlOptions } from '@/lib/html/convertHtml';
import { hasClass } from '@/lib/html/elements';
import type { PageContent } from '@/lib/markdown/markdownPage';

import type { ApiItem, Badge } from '../ApiPage';
import { findElement, getText } from './dom';
import { convertExample } from './example';
import { type PageContext, parseSourceHref, resolveHref } from './links';
import type { Entry } from './outline';

export function findBadge(elements: readonly Element[]): Badge | undefined {
  const hasNote = (className: string): boolean =>
    elements.some((root) =>
      findElement(root, (element) => hasClass(element, 'stab') && hasClass(element, className)),
    );
  if (hasNote('unstable')) return 'Nightly';
  return hasNote('deprecated') ? 'Deprecated' : undefined;
}

function createHtmlOptions(context: PageContext): HtmlOptions {
  return {
    resolveHref: (href) => resolveHref(href, context),
    convertElement(element, convertBlocks) {
      if (hasClass(element, 'example-wrap')) return [convertExample(element, context.isNoRun)];
      if (!hasClass(element, 'stab')) return undefined;
      const tone = hasClass(element, 'portability') ? 'info' : 'warning';
      return [{ type: 'note', tone, tokens: convertBlocks(element.children) }];
    },
  };
}

/** Adds the fields that are common to every kind of entry to `identity`. */
export function convertItem(
  { header, descriptions }: Entry,
  identity: Pick<ApiItem, 'kind' | 'name' | 'signatures'>,
  context: PageContext,
): ApiItem<PageContent> {
  const version = findElement(header, (element) => hasClass(element, 'since'));
  const sourceHref = findElement(header, (element) => hasClass(element, 'src'))?.attribs.href;
  return {
    ...identity,
    since: version && /^[\d.]+/.exec(getText(version))?.[0],
    badge: findBadge(descriptions.filter((element) => hasClass(element, 'item-info'))),
    source: parseSourceHref(sourceHref ?? '', context.pagePath),
    description: convertHtml(
      descriptions.flatMap(({ children }) => children),
      createHtmlOptions(context),
    ),
  };
}
