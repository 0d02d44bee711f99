/** The TextField props for the field `name` of `formik`. Its error shows once it is touched. */
export function getTextFieldProps(formik, name) {
  return {
    value: formik.values[name],
    error: formik.touched[name] && formik.errors[name],
    isFirstInvalid: Object.keys(formik.errors)[0] === name,
    completedSubmitCount: formik.submitCount - (formik.isSubmitting ? 1 : 0),
    onChangeText: (text) => formik.setFieldValue(name, text),
    onBlur: () => formik.setFieldTouched(name),
  };
}
