import type { FieldRule, Problem } from '@agri/core/rules/fields';

/** Lets a field be left blank. */
export function optional<Value>(rule: FieldRule<Value>): FieldRule<Value | undefined> {
  return (typed) => (typed.trim() ? rule(typed) : { value: undefined });
}

/** For a choice that has to be made. */
export const chosen: FieldRule<string> = (value) => (value ? { value } : { problem: 'not_a_choice' });

/** What has been typed so far, for a figure that follows it. Null while it cannot be read. */
export function readWith<Value>(rule: FieldRule<Value>, typed: string): Value | null {
  const read = rule(typed);
  return 'value' in read ? read.value : null;
}

export function atLeast(min: number, list: readonly unknown[]): Problem | undefined {
  return list.length < min ? { problem: 'too_few', params: { min } } : undefined;
}
