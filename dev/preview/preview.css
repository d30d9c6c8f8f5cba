/* A phone-sized column, without the text selection and focus rings that a phone lacks. */
body {
    background: black;
}

#root {
    max-width: 430px;
    margin: 0 auto;
    user-select: none;
}

input,
textarea {
    outline: none;
}

textarea {
    field-sizing: content;
}
