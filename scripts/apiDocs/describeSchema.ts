// Renders a zod schema as a compact TypeScript-like type.

import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function describeBounds({ minimum, maximum, maxLength }: JsonSchema): string {
  const isStated = (bound?: number): boolean =>
    bound !== undefined && Math.abs(bound) < Number.MAX_SAFE_INTEGER;
  if (isStated(minimum) && isStated(maximum)) return ` ${minimum}–${maximum}`;
  return maxLength === undefined ? '' : ` ≤${maxLength}`;
}

function describeObject({
  properties,
  required = [],
  additionalProperties,
}: JsonSchema): string {
  if (!properties)
    return `{ [key]: ${describeJsonSchema(additionalProperties as JsonSchema)} }`;
  const fields = Object.entries(properties).map(
    ([name, property]) =>
      `${name}${required.includes(name) ? '' : '?'}: ${describeJsonSchema(property as JsonSchema)}`
  );
  return `{ ${fields.join(', ')} }`;
}

function describeJsonSchema(schema: JsonSchema): string {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.map(describeJsonSchema).join(' | ');
  if (schema.enum)
    return schema.enum.map(value => JSON.stringify(value)).join(' | ');
  if (schema.const !== undefined) return JSON.stringify(schema.const);
  if (schema.type === 'object') return describeObject(schema);
  if (schema.type === 'array')
    return `[${describeJsonSchema((schema.items ?? {}) as JsonSchema)}]`;
  return (
    [schema.format ?? schema.type ?? 'any'].flat().join(' | ') +
    describeBounds(schema)
  );
}

export function describeSchema(
  schema: z.ZodType,
  io: 'input' | 'output'
): string {
  return describeJsonSchema(
    z.toJSONSchema(schema, { io, unrepresentable: 'any' })
  );
}
