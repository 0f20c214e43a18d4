export interface KeyboardDialingOptions {
  isEnabled: boolean;
  onKey: (key: string) => void;
  onBackspace?: () => void;
  onPaste?: (text: string) => void;
  onSubmit?: () => void;
}
