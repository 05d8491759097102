import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'isLabelHidden' | 'placeholder'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      trailing={
        props.value === '' ? (
          <View className="justify-center pr-3">
            <Icon name="magnify" color="muted" />
          </View>
        ) : (
          <Button
            label="Clear search"
            icon="close"
            variant="ghost"
            isIconOnly
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
