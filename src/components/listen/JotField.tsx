import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/store/context';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

export function JotField() {
  const { listen } = useServices();
  const [text, setText] = useState('');
  const unsaved = useRef('');

  function change(typed: string) {
    unsaved.current = typed;
    setText(typed);
  }

  function add() {
    void listen.jot(unsaved.current);
    change('');
  }

  // Words still in the field are kept when the recording stops or the screen is left.
  useEffect(() => {
    function keep() {
      void listen.jot(unsaved.current);
      unsaved.current = '';
    }
    const unsubscribe = listen.state.subscribe(({ phase }) => phase === 'stopping' && keep());
    return () => {
      unsubscribe();
      keep();
    };
  }, [listen]);

  return (
    <TextField
      label="Jot something down"
      icon="create-outline"
      value={text}
      onChangeText={change}
      onSubmitEditing={add}
      returnKeyType="done"
      trailing={
        !!text.trim() && (
          <IconButton label="Add jotting" icon="arrow-up" tone="quiet" onPress={add} />
        )
      }
    />
  );
}
