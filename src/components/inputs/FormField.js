import {useField} from 'formik';

import TextField from './TextField';

/** A TextField bound to the enclosing formik form, whose errors are translated text. */
const FormField = ({name, ...props}) => {
  const [{value}, {touched, error}, {setValue, setTouched}] = useField(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => setValue(text)}
      onBlur={() => setTouched(true)}
      {...props}
    />
  );
};

export default FormField;
