import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';

/** Opens the system's share sheet, or copies the text where there is none. */
export const shareText = async (text: string): Promise<'offered' | 'copied' | 'failed'> => {
  try {
    await Share.share({message: text});
    return 'offered';
  } catch (error) {
    // A browser also rejects when the user closes its sheet.
    if (error instanceof Error && error.name === 'AbortError') return 'offered';
    return (await setStringAsync(text).catch(() => false)) ? 'copied' : 'failed';
  }
};
