import {useState} from 'react';
import {keptStore, type KeptStore} from '@/shared/storage/keptStore';

/**
 * Makes a hook for a form's draft about an order. What is typed outlasts
 * leaving the screen, until the same form is opened for another order.
 */
export function draftAboutOrder<Values extends object>(
  name: string,
  blank: Values,
): (orderId: string) => KeptStore<Values> {
  const draft = keptStore({name, version: 1}, blank);
  const about = keptStore({name: `${name}Order`, version: 1}, {orderId: ''});

  function turnTo(orderId: string): KeptStore<Values> {
    if (about.getState().orderId !== orderId) {
      about.setState({orderId});
      draft.setState(blank, true);
    }
    return draft;
  }

  return function useDraft(orderId) {
    return useState(() => turnTo(orderId))[0];
  };
}
