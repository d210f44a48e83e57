import type { ReactNode } from 'react';

import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const RUST_PROJECT_CREDIT = '© The Rust Project Developers · MIT or Apache-2.0';

const CREDITS = [
  {
    title: 'The Rust Programming Language',
    credit: `By Steve Klabnik, Carol Nichols and Chris Krycho, with the Rust community. ${RUST_PROJECT_CREDIT}`,
  },
  { title: 'Rust by Example, The Rust Reference', credit: RUST_PROJECT_CREDIT },
  { title: 'Error index, standard library documentation', credit: RUST_PROJECT_CREDIT },
  { title: 'Rustlings', credit: '© Carol (Nichols || Goulding) and contributors · MIT' },
];

export function LearnCreditsSection(): ReactNode {
  return (
    <Section title="Content of Learn" footer="Peacrab converts these works for its reader.">
      {CREDITS.map(({ title, credit }) => (
        <Row key={title} title={title} subtitle={credit} />
      ))}
    </Section>
  );
}
