package news

// MemberHandlers serves the member API's operations on news.
type MemberHandlers struct{ Service *Service }
