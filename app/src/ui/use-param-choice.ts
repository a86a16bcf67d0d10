import { router, useLocalSearchParams } from 'expo-router';
import { optionsOf, type Choice, type Option } from './choice';

/** One of the keys of `labels`, kept in the screen's address so that it survives a reload or a shared link. */
export function useParamChoice<Value extends string>(
  name: string,
  labels: Record<Value, string>,
): Omit<Choice<Value>, 'label'> {
  const options = optionsOf(labels);
  const param = useLocalSearchParams()[name];
  const { value } = (options.find((option) => option.value === param) ??
    options[0]) as Option<Value>;
  return { options, value, onChange: (chosen) => router.setParams({ [name]: chosen }) };
}
