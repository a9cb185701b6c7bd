import * as v from 'valibot';

/** An error reply (RFC 9457). */
export const ProblemSchema = v.object({ title: v.string(), status: v.number(), detail: v.string() });
export type Problem = v.InferOutput<typeof ProblemSchema>;
