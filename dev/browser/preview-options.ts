import { z } from "zod/v3";

const optionsSchema = z.object({
  /** The system text size: 2 is 200%. */
  fontScale: z.coerce.number().default(1),
  /** Multiplies the number of dinners and ingredients, for the benchmark. */
  catalogScale: z.coerce.number().default(1),
  permission: z.enum(["undetermined", "granted", "denied"]).default("undetermined"),
  requiresExactAlarmSetting: z.coerce.boolean().default(false),
  /** The part of the app that is made to fail. */
  fault: z.enum(["read", "write", "render"]).optional(),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Reads the options from the page's query string, such as `?fontScale=2&permission=denied`. */
export function readPreviewOptions(): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}
