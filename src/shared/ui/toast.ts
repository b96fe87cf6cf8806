import {create} from 'zustand';

export const useToast = create<{shown: {message: string} | null}>(() => ({
  shown: null,
}));

/** Shows one short line for a few seconds, in place of any earlier one. */
export function toast(message: string): void {
  useToast.setState({shown: {message}});
}
