import {createRoot} from 'react-dom/client';

import {ConsolePage} from './ConsolePage';
import {defineThemeVariables} from './styles/defineThemeVariables';

defineThemeVariables();
createRoot(document.body.appendChild(document.createElement('div'))).render(<ConsolePage />);
