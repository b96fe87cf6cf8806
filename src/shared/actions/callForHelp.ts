import {ports} from '../ports/ports';

/** India's one number for the police, an ambulance and the fire brigade. */
export const callForHelp = {
  label: 'Call 112',
  onPress: (): Promise<void> => ports().handset.dial('112'),
};
