import TextField from "../ui/TextField";

export default function PinField(props) {
  return <TextField secureTextEntry inputMode="numeric" autoCorrect={false} {...props} />;
}
