import {useMemo, type ComponentType} from 'react';
import {Provider} from 'react-redux';
import {ScreenContext} from '../components/navigation/useScreen';
import type {RegisteredScreen} from '../services/navigator';
import type {RouteName} from '../services/routes';
import {ServicesContext} from '../services/useServices';
import type {AppContext} from './context';
import {routes} from './routes';
import {ScreenShell} from './ScreenShell';

const createScreen = (
  name: RouteName,
  {store, services}: AppContext,
): RegisteredScreen => {
  const {getComponent, ...options} = routes[name];
  const Component: RegisteredScreen['Component'] = ({screenId, params}) => {
    const Content = getComponent() as ComponentType<object>;
    const screen = useMemo(() => ({screenId, name, ...options}), [screenId]);
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <ScreenContext value={screen}>
            <ScreenShell>
              <Content {...params} />
            </ScreenShell>
          </ScreenContext>
        </Provider>
      </ServicesContext>
    );
  };
  return {...options, Component};
};

/** Each native screen is a React root of its own, so each gets the providers. */
export const createScreens = (
  context: AppContext,
): Record<RouteName, RegisteredScreen> =>
  Object.fromEntries(
    (Object.keys(routes) as RouteName[]).map(name => [
      name,
      createScreen(name, context),
    ]),
  ) as Record<RouteName, RegisteredScreen>;
