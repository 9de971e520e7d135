import { type, type ArkErrors } from 'arktype';

/** One message for the user per invalid field. */
export type FieldErrors<Entity> = Partial<Record<keyof Entity, string>>;

export type ParseResult<Entity> =
  | { ok: true; value: Entity }
  /** `field` is empty when the value is not an object. */
  | { ok: false; field: string; message: string };

export interface Validator<Entity> {
  /** For editors: returns every invalid field of a well-typed value. */
  findErrors(entity: Entity): FieldErrors<Entity>;
  /** For files: returns the normalized value, or the first error. */
  parse(input: unknown): ParseResult<Entity>;
}

interface ValidatorOptions<Input, Entity> {
  schema: (input: unknown) => Input | ArkErrors;
  /** Fills in absent optional fields. */
  normalize(input: Input): Entity;
  /** The schema's own messages are for programmers, so every field has one for the user. */
  messages: Record<keyof Entity, string>;
  /** Checks the rules that involve more than one field. */
  findRuleErrors?(entity: Entity): FieldErrors<Entity>;
}

export function hasErrors(errors: object): boolean {
  return Object.keys(errors).length > 0;
}

export function createValidator<Input, Entity>({
  schema,
  normalize,
  messages,
  findRuleErrors = () => ({}),
}: ValidatorOptions<Input, Entity>): Validator<Entity> {
  const messagesByField = new Map(Object.entries<string>(messages));

  function describeIssues({ issues }: ArkErrors): [field: string, message: string][] {
    return issues.map((issue) => {
      const field = String(issue.path[0] ?? '');
      if (issue.code === 'required') return [field, 'It is missing'];
      return [field, messagesByField.get(field) ?? 'It is not a known field'];
    });
  }

  return {
    findErrors(entity) {
      const result = schema(entity);
      const schemaErrors = result instanceof type.errors ? describeIssues(result) : [];
      return { ...findRuleErrors(entity), ...Object.fromEntries(schemaErrors) };
    },
    parse(input) {
      if (typeof input !== 'object' || input === null || Array.isArray(input)) {
        return { ok: false, field: '', message: 'It must be a set of fields in curly brackets' };
      }
      const result = schema(input);
      if (result instanceof type.errors) {
        const [field, message] = describeIssues(result)[0] ?? ['', result.summary];
        return { ok: false, field, message };
      }
      const value = normalize(result);
      const [ruleError] = Object.entries<string | undefined>(findRuleErrors(value));
      return ruleError
        ? { ok: false, field: ruleError[0], message: ruleError[1] ?? '' }
        : { ok: true, value };
    },
  };
}
