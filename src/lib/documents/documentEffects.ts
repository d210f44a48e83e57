import { Facet, type StateEffect, type StateEffectType, type Transaction } from '@codemirror/state';

/**
 * The effects that describe the text, such as diagnostics, and therefore reach all its views. Any
 * other effect stays in the view that dispatched it.
 */
export const documentEffectTypes = Facet.define<StateEffectType<unknown>>();

export function listDocumentEffects({ effects, state }: Transaction): StateEffect<unknown>[] {
  const effectTypes = state.facet(documentEffectTypes);
  return effects.filter((effect) => effectTypes.some((type) => effect.is(type)));
}
