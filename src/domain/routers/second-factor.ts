export interface SecondFactorMethods {
  canPressButton: boolean;
  /** The sequence to dial on a phone that is connected to the router. */
  dialCode?: string;
  /** Present when the router accepts an authenticator code. Resolves to false for a wrong one. */
  submitTotpCode?: (code: string) => Promise<boolean>;
}

export interface SecondFactorRequest extends SecondFactorMethods {
  cancel: () => void;
}

export interface SecondFactorPrompt {
  /** False when nobody can see a prompt, such as in a background task. */
  isAvailable(): boolean;
  show(request: SecondFactorRequest): void;
  hide(): void;
}
