import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet = {
  shareText: (message) => Share.share({ message }),

  /** `content` is a string or bytes. `uniformType` is the iOS counterpart of `mimeType`. */
  async shareFile({ fileName, content, mimeType, uniformType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uniformType, dialogTitle: fileName });
  },
};
