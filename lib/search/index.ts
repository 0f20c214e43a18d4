export { searchKeys, type SearchResult, type TextSegment, useSearch } from "./queries";
