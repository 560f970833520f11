export interface Links {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
