package httpapi

import "time"

// convertAll converts each item. The result is never nil, so it encodes as a JSON array.
func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// convertOptionalTime returns the zero time, which responses omit, for nil.
func convertOptionalTime(instant *time.Time) time.Time {
	if instant == nil {
		return time.Time{}
	}
	return instant.UTC()
}
