import {useNavigation} from '@react-navigation/native';
import {compact, memoize} from 'es-toolkit';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type {InferType} from 'yup';
import {reportForm} from '@domain/contract/forms';
import {awaitReplyTo} from '@/entities/order/model/replies';
import {
  usePhotoUploads,
  type PhotoUploads,
} from '@/entities/photo/model/usePhotoUploads';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import type {ScreenProps} from '@/shared/navigation/routes';
import {keptStore} from '@/shared/storage/keptStore';
import {useDraftOf, type Drafts} from '@/shared/storage/useDraftOf';
import {toast} from '@/shared/ui/toast';

type Values = InferType<typeof reportForm>;

const BLANK: Values = {text: '', photoKey: null};
/** By order id. */
const drafts = keptStore<Drafts<Values>>(
  {name: 'reportDrafts', version: 1},
  {},
);

interface Reporting extends SchemaForm<Values> {
  photo: PhotoUploads;
  ready: boolean;
}

export function useReport(orderId: string): Reporting {
  const navigation = useNavigation<ScreenProps<'Report'>['navigation']>();
  const online = useOnline();
  const draft = useDraftOf(drafts, orderId, () => BLANK);
  // A retry keeps its id. A reworded report can't, or it would pass for one already filed.
  const [idOf] = useState(() =>
    memoize<(content: string) => string>(() => uuid()),
  );
  const report = useSchemaForm({
    schema: reportForm,
    draft: draft.store,
    async onSubmit(values) {
      const reportId = idOf(JSON.stringify(values));
      await call('reportProblem', {orderId, reportId, ...values});
      awaitReplyTo(reportId);
      draft.discard();
      toast('Your report is with Chowk support.');
      if (navigation.isFocused()) {
        navigation.popTo('Receipt', {orderId});
      }
    },
  });
  const {field} = useController({
    control: report.form.control,
    name: 'photoKey',
  });
  const photo = usePhotoUploads({
    purpose: 'report',
    orderId,
    most: 1,
    keys: compact([field.value]),
    onChange: ([key = null]) => field.onChange(key),
  });

  return {...report, photo, ready: online && photo.unsent.length === 0};
}
