import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PresentationProvider } from '../../src/app/PresentationProvider';
import { ServicesContext } from '../../src/hooks/useServices';

/** Renders one component with the theme and English text, without navigation or stores. */
export function renderComponent(element, services = {}) {
  return render(
    <ServicesContext value={{ getDeviceLanguageTags: () => ['en-GB'], ...services }}>
      <GestureHandlerRootView>
        <PresentationProvider language="en" themePreference="light">
          {element}
        </PresentationProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
}
