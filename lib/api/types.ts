import type { components } from "./schema";

/** The server's serializers by name, generated from server/openapi.yaml. */
export type Schemas = components["schemas"];

/** One page of a keyset-paginated list. `next` is the cursor of the following page. */
export interface Page<Item> {
  results: Item[];
  next: string | null;
}
