export interface BuildInfo {
  appVersion: string;
  disclaimerVersion: number;
}
