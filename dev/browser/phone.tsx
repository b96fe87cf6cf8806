import {App} from '@/app/App';
import {createBrowserPorts} from './browserPorts';
import './phone.css';
import {screen} from './screen';

screen.render(<App ports={createBrowserPorts()} />);
