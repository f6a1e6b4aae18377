import { createHash } from "node:crypto";
import { drawElement, type Attributes } from "./shapes";

const REFERENCE_PATTERN = /url\(#\w+\)/g;
const definitionsByReference = new Map<string, string>();

/**
 * Registers an element for `<defs>` and returns its `url(#id)` reference. The id is a hash of the
 * content, so modules cannot collide and repeated registration has no effect.
 */
export function registerDefinition(
  tagName: string,
  attributes: Attributes,
  children: string,
): string {
  const hash = createHash("sha256").update(drawElement(tagName, attributes, children));
  const id = `d${hash.digest("hex").slice(0, 12)}`;
  const reference = `url(#${id})`;
  definitionsByReference.set(reference, drawElement(tagName, { id, ...attributes }, children));
  return reference;
}

/** Returns the markup of every definition that `markup` references. */
export function collectDefinitions(markup: string): string {
  const references = new Set(markup.match(REFERENCE_PATTERN));
  return Array.from(references, (reference) => {
    const definition = definitionsByReference.get(reference);
    if (definition === undefined) {
      throw new Error(`Reference ${reference} has no registered definition`);
    }
    return definition;
  }).join("");
}
