import type {ReactNode} from 'react';
import {Loaded} from '@/shared/firebase/Loaded';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useJob} from '../model/useJob';
import {ActiveJob} from './ActiveJob';
import {JobOver} from './JobOver';

export function JobScreen({route}: ScreenProps<'Job'>): ReactNode {
  return (
    <Loaded
      live={useJob(route.params.orderId)}
      missing={<JobOver job={null} />}>
      {job =>
        job.open ? <ActiveJob key={job.id} job={job} /> : <JobOver job={job} />
      }
    </Loaded>
  );
}
