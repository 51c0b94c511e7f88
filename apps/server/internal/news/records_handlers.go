package news

// RecordsHandlers serves the records API's operations on news.
type RecordsHandlers struct{ Service *Service }
