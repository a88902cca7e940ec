import '../src/polyfills';
import { registerRootComponent } from 'expo';
import { createServices } from '../src/services';
import { DevShell } from './panel/DevShell';
import { createWorkbench } from './workbench';

const workbench = createWorkbench(createServices());

registerRootComponent(() => <DevShell workbench={workbench} />);
