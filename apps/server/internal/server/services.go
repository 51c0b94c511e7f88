package server

import (
	"kalitka/server/internal/applications"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/auth"
	"kalitka/server/internal/billing"
	"kalitka/server/internal/files"
	"kalitka/server/internal/messages"
	"kalitka/server/internal/meters"
	"kalitka/server/internal/news"
	"kalitka/server/internal/notifications"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/register"
	"kalitka/server/internal/storage"
	"kalitka/server/internal/votes"
)

type services struct {
	applications  *applications.Service
	associations  *associations.Service
	auth          *auth.Service
	billing       *billing.Service
	files         *files.Service
	messages      *messages.Service
	meters        *meters.Service
	news          *news.Service
	notifications *notifications.Service
	register      *register.Service
	votes         *votes.Service
	realtime      realtime.Listener
}

func buildServices(dependencies Dependencies) (services, error) {
	db, clock, settings := dependencies.DB, dependencies.Clock, dependencies.Config
	authService, err := auth.NewService(db, clock, auth.Options{
		JWTSecret: []byte(settings.JWTSecret), PasswordCost: dependencies.PasswordCost, PublicURL: settings.PublicURL,
	})
	if err != nil {
		return services{}, err
	}
	fileStorage, err := storage.Open(settings.Storage)
	if err != nil {
		return services{}, err
	}
	built := services{
		applications:  applications.NewService(db, clock),
		associations:  associations.NewService(db, clock),
		auth:          authService,
		billing:       billing.NewService(db, clock),
		files:         files.NewService(db, clock, files.Options{Storage: fileStorage, PublicURL: settings.PublicURL, Secret: []byte(settings.JWTSecret)}),
		messages:      messages.NewService(db, clock),
		meters:        meters.NewService(db, clock),
		news:          news.NewService(db, clock),
		notifications: notifications.NewService(db, clock),
		register:      register.NewService(db, clock),
		votes:         votes.NewService(db, clock),
	}
	built.realtime = buildListener(dependencies, built)
	return built, nil
}
