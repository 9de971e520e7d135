import { act, renderHook } from '@testing-library/react-native';

import { PlannerContext } from '../store/plannerContext';
import { createFakeServices } from '../testing/createFakeServices';
import { useSubmit } from './useSubmit';

test('runs the action once for a double tap', async () => {
  const planner = { services: createFakeServices().services };
  const wrapper = ({ children }) => <PlannerContext value={planner}>{children}</PlannerContext>;
  const { result } = await renderHook(useSubmit, { wrapper });
  const action = jest.fn(async () => {});

  await act(() => Promise.all([result.current.submit(action), result.current.submit(action)]));

  expect(action).toHaveBeenCalledTimes(1);
});
