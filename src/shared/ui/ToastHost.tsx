import {useEffect, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {HomeBarSpace} from './HomeBarSpace';
import {Text} from './Text';
import {useToast} from './toast';
import {useAnnouncement} from './useAnnouncement';

const readingTime = (message: string): number => 3000 + 40 * message.length;

export function ToastHost(): ReactNode {
  const shown = useToast(state => state.shown);
  useAnnouncement(shown?.message);
  useEffect(() => {
    if (shown) {
      const timer = setTimeout(
        () => useToast.setState({shown: null}),
        readingTime(shown.message),
      );
      return () => clearTimeout(timer);
    }
  }, [shown]);

  return (
    // It stays mounted, as it learns of a keyboard only when that opens.
    <KeyboardAvoidingView
      behavior="padding"
      className="pointer-events-none absolute bottom-0 left-4 right-4 items-center">
      {shown && (
        <View
          role="status"
          className="mb-24 max-w-full rounded-2xl bg-ink px-4 py-3 shadow-lg">
          <Text variant="label" className="text-page">
            {shown.message}
          </Text>
        </View>
      )}
      <HomeBarSpace />
    </KeyboardAvoidingView>
  );
}
