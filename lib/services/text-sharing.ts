import { Share } from 'react-native';

export interface TextSharing {
  shareText(title: string, text: string): Promise<void>;
}

export const deviceTextSharing: TextSharing = {
  async shareText(title, text) {
    await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  },
};
