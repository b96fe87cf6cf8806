import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useCurrentJob} from '@/entities/order/model/jobProgress';

/** Draws nothing. It opens a job as it becomes this person's, and again after a restart. */
export function JobOpener(): null {
  const navigation = useNavigation();
  const orderId = useCurrentJob()?.id;
  useEffect(() => {
    if (orderId) {
      navigation.reset({
        index: 1,
        routes: [{name: 'Main'}, {name: 'Job', params: {orderId}}],
      });
    }
  }, [navigation, orderId]);
  return null;
}
