import { isAbsent, list, type Field, type Fields, type FieldValues } from './fields';
import type { Element, SegmentContent } from './segment';
import { createSyntaxError } from './syntaxError';

export interface SegmentDefinition<Values> {
  code: string;
  versions: readonly number[];
  /** `version` defaults to the highest of `versions`. */
  encode(values: Values, version?: number): SegmentContent;
  /** Throws if the version of `segment` is not in `versions`. */
  decode(segment: SegmentContent): Values;
  /** Decodes every segment with this code. */
  decodeAll(segments: readonly SegmentContent[]): Values[];
  /** Decodes the first segment with this code, if there is one. */
  decodeFirst(segments: readonly SegmentContent[]): Values | undefined;
}

export type SegmentValues<Definition> =
  Definition extends SegmentDefinition<infer Values> ? Values : never;

interface RepeatedField<Value> extends Field<Value[]> {
  elementField: Field<Value>;
}

/** Repeats `field` as separate elements to the end of the segment. Empty elements are skipped. */
export function repeated<Value>(field: Field<Value>): RepeatedField<Value> {
  return { ...list(field), elementField: field };
}

function isRepeated(field: Field<unknown>): field is RepeatedField<unknown> {
  return 'elementField' in field;
}

function listPresentFields(layout: Fields): [string, Field<unknown>][] {
  return Object.entries(layout).filter(([, field]) => field.memberCount > 0);
}

function decodeElements(layout: Fields, elements: Element[]): Record<string, unknown> {
  return Object.fromEntries(
    listPresentFields(layout).map(([name, field], index) => {
      if (!isRepeated(field)) {
        return [name, field.decode(elements[index] ?? [])];
      }
      const repetitions = elements.slice(index).filter(element => !isAbsent(element));
      return [name, repetitions.map(element => field.elementField.decode(element))];
    }),
  );
}

function encodeElements(layout: Fields, values: Record<string, unknown>): Element[] {
  return listPresentFields(layout).flatMap(([name, field]) =>
    isRepeated(field)
      ? (values[name] as unknown[]).map(value => field.elementField.encode(value))
      : [field.encode(values[name])],
  );
}

/** Defines a segment by its layout: one field per element, in wire order. */
export function defineSegment<Layout extends Fields>(
  code: string,
  versions: readonly number[],
  layout: Layout | ((version: number) => Layout),
): SegmentDefinition<FieldValues<Layout>> {
  function getLayout(version: number): Layout {
    if (!versions.includes(version)) {
      throw createSyntaxError(`${code} version ${version} has no known layout`);
    }
    return typeof layout === 'function' ? layout(version) : layout;
  }

  function decode(segment: SegmentContent): FieldValues<Layout> {
    return decodeElements(getLayout(segment.version), segment.elements) as FieldValues<Layout>;
  }

  return {
    code,
    versions,
    encode: (values, version = Math.max(...versions)) => ({
      code,
      version,
      elements: encodeElements(getLayout(version), values),
    }),
    decode,
    decodeAll: segments => segments.filter(segment => segment.code === code).map(decode),
    decodeFirst(segments) {
      const segment = segments.find(candidate => candidate.code === code);
      return segment && decode(segment);
    },
  };
}
