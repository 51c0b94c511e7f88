package meters

// RecordsHandlers serves the records API's operations on meters.
type RecordsHandlers struct{ Service *Service }
