import { Share } from 'react-native';

export interface ShareSheet {
  /** Opens the system share sheet. Mail apps use `title` as the subject. */
  shareText(content: { title: string; text: string }): Promise<void>;
}

export const shareSheet: ShareSheet = {
  async shareText({ title, text }) {
    await Share.share({ title, message: text }, { subject: title });
  },
};
