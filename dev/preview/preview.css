/* A phone-sized column, without the text selection and focus rings that a phone lacks. */
body {
    background: black;
}

#root {
    max-width: 430px;
    margin: 0 auto;
    user-select: none;
}

/* Leaves sideways touches to the pager. */
#root * {
    touch-action: pan-y;
}

input,
textarea {
    outline: none;
}

textarea {
    field-sizing: content;
}

/* The browser's Switch paints its thumb teal when on, where a phone keeps `thumbColor`. */
div:has(+ input[role='switch']:checked) {
    background-color: #fff8e1 !important;
}
