import type { StandardSchemaV1 } from '@standard-schema/spec';
import type { FastifySchemaCompiler, FastifyTypeProvider } from 'fastify';

import { invalid } from './refusal.ts';

/** Types a route's body and parameters from its arktype or zod schema. */
export interface StandardSchemaTypes extends FastifyTypeProvider {
  validator: this['schema'] extends StandardSchemaV1
    ? StandardSchemaV1.InferOutput<this['schema']>
    : unknown;
}

export const compileValidator: FastifySchemaCompiler<StandardSchemaV1> =
  ({ schema }) =>
  (input) => {
    const result = schema['~standard'].validate(input);
    if (result instanceof Promise) throw new Error('A route schema must be synchronous');
    if (!result.issues) return { value: result.value };

    return { error: invalid(result.issues.slice(0, 3).map(describeIssue).join('; ')) };
  };

function describeIssue({ path = [], message }: StandardSchemaV1.Issue): string {
  const field = path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
  return field ? `${field}: ${message}` : message;
}
