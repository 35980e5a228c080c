import { StackActions, useNavigation } from '@react-navigation/native';

type RouteParams = ReactNavigation.RootParamList;
type PushRoute = <Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]) => void;

/** Returns a function that pushes a route. A double tap pushes once: the first call removes focus. */
export function usePushRoute(): PushRoute {
  const navigation = useNavigation();
  return (name, params) => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
