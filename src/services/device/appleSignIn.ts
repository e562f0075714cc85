import {
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';

interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple supplies the name on the first authorization only. */
  displayName: string | null;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Apple embeds `nonce` in the identity token. Resolves to null if the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}

export const appleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,

  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      });
      if (identityToken === null || authorizationCode === null) {
        throw new Error('The Apple credential lacks identityToken or authorizationCode.');
      }
      const displayName = (fullName && formatFullName(fullName)) || null;
      return { identityToken, authorizationCode, displayName };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};
