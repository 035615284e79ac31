package deletion

// Erasures exposes the statements to the external tests.
var Erasures = erasures
