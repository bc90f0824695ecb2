import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { isValidIsoDate } from '../../domain/dates';
import type { IsoDate } from '../../types/primitives';
import type { Member } from './segment';
import { createSyntaxError } from './syntaxError';

/** Converts between a value and a run of consecutive members. */
export interface Field<Value> {
  /** `Infinity` if the field takes all remaining members of its element. */
  memberCount: number;
  /** `members` can be shorter than `memberCount`, because trailing empty members are omitted. */
  decode(members: Member[]): Value;
  encode(value: Value): Member[];
}

/** Fields in wire order. */
export type Fields = Record<string, Field<unknown>>;

export type FieldValue<Definition> = Definition extends Field<infer Value> ? Value : never;

type OptionalKeys<Layout> = {
  [Key in keyof Layout]: undefined extends FieldValue<Layout[Key]> ? Key : never;
}[keyof Layout];

export type FieldValues<Layout> = {
  [Key in Exclude<keyof Layout, OptionalKeys<Layout>>]: FieldValue<Layout[Key]>;
} & { [Key in OptionalKeys<Layout>]?: FieldValue<Layout[Key]> };

export function isAbsent(members: Member[]): boolean {
  return members.every(member => member === '');
}

function createEmptyMembers(memberCount: number): Member[] {
  return Number.isFinite(memberCount) ? new Array(memberCount).fill('') : [];
}

export function mapField<Source, Value>(
  field: Field<Source>,
  mapping: { decode(source: Source): Value; encode(value: Value): Source },
): Field<Value> {
  return {
    memberCount: field.memberCount,
    decode: members => mapping.decode(field.decode(members)),
    encode: value => field.encode(mapping.encode(value)),
  };
}

/** An absent member decodes to `''`. */
export const text: Field<string> = {
  memberCount: 1,
  decode: ([member = '']) => (typeof member === 'string' ? member : latin1toString(member)),
  encode: value => [value],
};

export const binary: Field<Uint8Array> = {
  memberCount: 1,
  decode: ([member = '']) => (typeof member === 'string' ? latin1fromString(member) : member),
  encode: value => [value],
};

export const integer = mapField<string, number>(text, {
  decode(digits) {
    if (!/^\d+$/.test(digits)) {
      throw createSyntaxError('member is not an integer');
    }
    return Number(digits);
  },
  encode: String,
});

/** `J` or `N`. An absent member decodes to `false`. */
export const flag = mapField<string, boolean>(text, {
  decode: letter => letter === 'J',
  encode: value => (value ? 'J' : 'N'),
});

export const date = mapField<string, IsoDate>(text, {
  decode(digits) {
    const isoDate = `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6)}`;
    if (!isValidIsoDate(isoDate)) {
      throw createSyntaxError('member is not a YYYYMMDD date');
    }
    return isoDate;
  },
  encode: value => value.replace(/-/g, ''),
});

export function optional<Value>(field: Field<Value>): Field<Value | undefined> {
  return {
    memberCount: field.memberCount,
    decode: members => (isAbsent(members) ? undefined : field.decode(members)),
    encode: value =>
      value === undefined ? createEmptyMembers(field.memberCount) : field.encode(value),
  };
}

/** Members that Kontor neither reads nor fills. In a segment's layout it stands for one element. */
export function unused(memberCount = 1): Field<undefined> {
  return { memberCount, decode: () => undefined, encode: () => createEmptyMembers(memberCount) };
}

/** A field that only some segment versions have. In the others it occupies no position. */
export function includeIf<Value>(
  isIncluded: boolean,
  field: Field<Value>,
): Field<Value | undefined> {
  return isIncluded ? optional(field) : unused(0);
}

export function group<Layout extends Fields>(layout: Layout): Field<FieldValues<Layout>> {
  const entries = Object.entries(layout);
  return {
    memberCount: entries.reduce((count, [, field]) => count + field.memberCount, 0),
    decode(members) {
      const values: Record<string, unknown> = {};
      let index = 0;
      for (const [name, field] of entries) {
        values[name] = field.decode(members.slice(index, index + field.memberCount));
        index += field.memberCount;
      }
      return values as FieldValues<Layout>;
    },
    encode: (values: Record<string, unknown>) =>
      entries.flatMap(([name, field]) => field.encode(values[name])),
  };
}

/** Repeats `field` to the end of the element. Absent repetitions are skipped. */
export function list<Value>(field: Field<Value>): Field<Value[]> {
  return {
    memberCount: Infinity,
    decode(members) {
      const values: Value[] = [];
      for (let index = 0; index < members.length; index += field.memberCount) {
        const repetition = members.slice(index, index + field.memberCount);
        if (!isAbsent(repetition)) {
          values.push(field.decode(repetition));
        }
      }
      return values;
    },
    encode: values => values.flatMap(value => field.encode(value)),
  };
}
