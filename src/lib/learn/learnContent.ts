/** The parts of Learn's content. Each is a directory that one step of `toolchain/learn` writes. */
export const LEARN_SECTIONS = ['books', 'exercises', 'std', 'search'] as const;

export type LearnSection = (typeof LEARN_SECTIONS)[number];
