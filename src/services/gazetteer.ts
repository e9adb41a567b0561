export interface GazetteerService {
  /** Returns the content of the bundled gazetteer file. */
  readText(): Promise<string>;
}
