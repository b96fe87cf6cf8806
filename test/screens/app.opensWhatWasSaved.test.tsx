import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {DeviceEventEmitter, Platform} from 'react-native';
import {screens} from '@/app/navigation/screens/all';
import {switchRole, useAccount} from '@/entities/account/model/account';
import {createOutbox} from '@/shared/outbox/createOutbox';
import {installPorts} from '@/shared/ports/ports';
import {keptStore, openKeptStores} from '@/shared/storage/keptStore';
import * as drafting from '@/shared/storage/useDraftOf';
import {NEWEST, saved, VERSIONS} from '../fixtures/saved';
import {memoryStore} from '../support/memoryStore';
import {open, renderSavedApp, watchForComplaints} from './renderApp';

// The real thing, watched, so that no store can be left out.
jest.mock('@/shared/storage/keptStore', () => {
  const real = jest.requireActual('@/shared/storage/keptStore');
  return {...real, keptStore: jest.fn(real.keptStore)};
});

// Each screen, and a text or a typed value that it shows on the saved storage.
const HOMES = {
  customer: 'Namaste, Nisha',
  driver: 'Finish signing up',
  delivery: '2 steps and 1 photo',
  owner: 'Vikram Sethi',
};
const DRAWER = {
  Orders: ['customer', 'Hindupur'],
  Profile: ['customer', 'Nisha Iyer'],
  Schedule: ['delivery', 'No hours set'],
  Earnings: ['delivery', 'This week'],
  Vehicles: ['owner', 'No connection'],
  Requests: ['owner', 'Vikram Sethi'],
};
const flowsOf = ({carId, unpaid, ride, job, unrated, letting}) => ({
  Courier: [{}, 'Keep it upright'],
  Taxi: [{}, 'Two suitcases'],
  Outstation: [{}, 'A child seat, please'],
  Payment: [{orderId: unpaid}, 'Pay ₹110'],
  PlaceSearch: [{title: 'Drop-off'}, 'Cantonment'],
  PlacePin: [{start: {lat: 12.97, lng: 77.6}}, 'Bengaluru'],
  SavedPlaces: [{}, 'Cantonment'],
  Order: [{orderId: ride}, 'Ravi Kumar'],
  Chat: [{orderId: ride}, 'I am by the'],
  Rating: [{orderId: unrated}, 'A smooth ride'],
  Receipt: [{orderId: unrated}, '₹139.50'],
  Report: [{orderId: unrated}, 'I left an umbrella'],
  Job: [{orderId: job}, 'Take it back to the sender'],
  Onboarding: [{kind: 'driver'}, 'KA05 20200054321'],
  RentalBrowse: [{}, 'Up to ₹3,000'],
  CarDetail: [{carId}, 'No connection'],
  CarEditor: [{}, 'Mahindra'],
  Rental: [{orderId: letting}, 'Tata Nexon'],
  Inspection: [{orderId: letting, stage: 'handover'}, '40,120'],
});
const GATES = {
  ProfileSetup: [{user: {name: ''}}, 'Welcome to Chowk'],
  AccountLoading: [{user: null}, 'Opening your account'],
  SignIn: [{uid: null}, 'Get code'],
};

const expectShown = (text: string) =>
  waitFor(
    () =>
      screen.queryByDisplayValue(text) ??
      screen.getAllByText(text, {exact: false}),
  );

const fieldsOf = (state: object) => Object.keys(state).sort();

async function openStores(version: string) {
  const kept = saved(version, 'phone');
  installPorts({storage: memoryStore(kept)});
  await openKeptStores();
  const {calls, results} = jest.mocked(keptStore).mock;
  return {
    stores: Object.fromEntries(
      calls.map(([{name}], index) => [name, results[index].value]),
    ),
    states: Object.fromEntries(
      kept.kept
        .split('\n')
        .map(key => [key.replace(/^\w+\./, ''), JSON.parse(kept[key]).state]),
    ),
  };
}

test('no screen is left out of the lists above', () => {
  expect(fieldsOf(HOMES)).toEqual(fieldsOf(screens.homes));
  expect(fieldsOf(DRAWER)).toEqual(fieldsOf(screens.drawer));
  expect(fieldsOf({...flowsOf({}), ...GATES})).toEqual(
    fieldsOf({AccountLoading: true, ...screens.stack}),
  );
});

test('the newest saved storage has every store, with the fields that it has today', async () => {
  const {stores, states} = await openStores(NEWEST);
  expect(fieldsOf(states)).toEqual(fieldsOf(stores));
  for (const [name, store] of Object.entries(stores)) {
    const fields = fieldsOf(store.getInitialState());
    // A store that starts empty is keyed by id.
    if (fields.length > 0) {
      expect([name, fieldsOf(states[name])]).toEqual([name, fields]);
    }
  }
});

describe.each(VERSIONS)('on the storage that %s saved', version => {
  test('every store opens whole', async () => {
    const {stores, states} = await openStores(version);
    for (const [name, state] of Object.entries(states)) {
      expect([name, stores[name]?.getState()]).toMatchObject([name, state]);
    }
  });

  test('the outbox sends all that was waiting', async () => {
    const send = jest.fn(async () => {});
    const outbox = createOutbox({
      storage: memoryStore(saved(version, 'phone')),
      send,
    });
    await outbox.start();
    await waitFor(() => expect(outbox.store.getState().waiting).toEqual([]));
    const sent = send.mock.calls.map(
      ([[item], photo]) =>
        item.step ?? item.text ?? photo?.slice(0, 15) ?? item.kind,
    );
    expect(sent.sort()).toEqual([
      'Blue gate, on the left',
      'arrive',
      'data:image/jpeg',
      'ping',
      'start',
    ]);
  });

  test('every screen draws, on drafts that lack no field, with no complaint', async () => {
    const complaints = watchForComplaints();
    const useDraftOf = jest.spyOn(drafting, 'useDraftOf').mockClear();
    const {scene} = await renderSavedApp({}, version);

    for (const [name, [params, text]] of Object.entries(flowsOf(scene))) {
      await open(name, params);
      await expectShown(text);
    }
    for (const [name, [role, text]] of [
      ...Object.entries(HOMES).map(home => ['Home', home]),
      ...Object.entries(DRAWER),
    ]) {
      await act(async () => switchRole(role));
      await open('Main', {screen: name});
      await expectShown(text);
    }
    for (const [account, text] of Object.values(GATES)) {
      await act(async () => useAccount.setState(account));
      await expectShown(text);
    }

    for (const [drafts, key, blank] of useDraftOf.mock.calls) {
      expect(fieldsOf(drafts.getState()[key])).toEqual(fieldsOf(blank()));
    }
    expect(complaints()).toEqual([]);
  });
});

test('a sheet opens, and Android’s back button closes only the sheet', async () => {
  // With no native views, the sheet warns that it can't find its scroll view.
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  const {scene} = await renderSavedApp();
  await open('Order', {orderId: scene.ride});
  fireEvent.press(screen.getByLabelText('Safety'));
  await expectShown('Share trip');

  await act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent.press(screen.getByLabelText('Close')),
  );

  expect(screen.queryByText('Share trip')).toBeNull();
  await expectShown('Ravi Kumar');
});

test('a screen that crashes offers a way back, and loses nothing that was typed', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const Map = jest.fn(() => null);
  const {storage} = await renderSavedApp({Map});
  await open('Taxi');

  Map.mockImplementation(() => {
    throw new Error('The map broke.');
  });
  await act(async () =>
    fireEvent.changeText(
      screen.getByLabelText('Note for the driver'),
      'Three suitcases',
    ),
  );
  await expectShown('This screen ran into a problem');
  expect([...storage.items.values()].join()).toContain('Three suitcases');

  Map.mockImplementation(() => null);
  fireEvent.press(screen.getByRole('button', {name: 'Go back'}));
  fireEvent.press(await screen.findByLabelText('Taxi'));
  await expectShown('Three suitcases');
});
