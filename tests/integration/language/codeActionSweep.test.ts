import { sweepCodeActions } from '@tests/support/codeActionSweep';
import { createLanguageSession } from '@tests/support/languageSession';
import { createTestHostServices } from '@tests/support/testServices';

const MAIN_TEXT = `mod shapes;

mod units {
    pub const SCALE: u32 = 2;
}

fn main() {
    let size = shapes::Size(units::SCALE, 3);
    let _area = shapes::compute_area(&size);
}
`;

const SHAPES_TEXT = `pub struct Size(pub u32, pub u32);

pub fn compute_area(size: &Size) -> u32 {
    size.0 * size.1
}
`;

test('every code action in a small crate applies and is undone whole', async () => {
  const session = await createLanguageSession(await createTestHostServices(), {
    'src/main.rs': MAIN_TEXT,
    'src/shapes.rs': SHAPES_TEXT,
  });
  await session.startServer();
  const wordCount = (MAIN_TEXT + SHAPES_TEXT).match(/\w+/g)!.length;

  const { appliedTitles, failures } = await sweepCodeActions(session, wordCount);

  expect(failures).toEqual([]);
  expect(appliedTitles.length).toBeGreaterThan(20);
});
