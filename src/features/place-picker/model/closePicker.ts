interface Stack {
  getState(): {routes: readonly {name: string}[]};
  pop(count: number): void;
}

/** Returns to the screen that opened the picker, however many of its steps lie above. */
export function closePicker(navigation: Stack): void {
  const {routes} = navigation.getState();
  const first = routes.findIndex(({name}) => name === 'PlaceSearch');
  if (first >= 0) navigation.pop(routes.length - first);
}
