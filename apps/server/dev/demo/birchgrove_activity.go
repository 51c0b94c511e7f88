package demo

import (
	"fmt"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"
)

const birchGroveEligibleCount = 210

// addBirchGroveActivity also leaves a sent reading and a pending application for the board to decide.
func addBirchGroveActivity(association *Association, dates calendar) {
	addBirchGroveNews(association, dates)
	anna := Account{Email: "anna@example.com", Locale: i18n.English, Threads: buildAnnasThreads(dates)}
	addBirchGroveMeters(association, &anna, dates)
	addBirchGroveVotes(association, &anna, dates)

	borisMeter := association.addMeter("21", recordsapi.MeterTypeElectricitySingle, "03927714")
	association.addReading(borisMeter, "4310", dates.getMonthDay(-2, readingDay))
	boris := Account{
		Email: "boris@example.com", Locale: i18n.English,
		Submissions: []Submission{{MeterExternalID: borisMeter, Value: "4388", SubmittedAt: dates.getTime(dates.getDay(-1), 11, 5), HasPhoto: true}},
	}
	pavel := Account{
		Email: "pavel@example.com", Locale: i18n.English,
		Application: &memberapi.ApplicationRequest{
			Kind: memberapi.ApplicationKindJoin, FullName: new("Pavel Orlov"), PlotNumbers: "31, 32", Phone: new("+7 900 000-00-00"),
		},
	}
	association.Accounts = []Account{anna, boris, pavel}
}

func addBirchGroveMeters(association *Association, anna *Account, dates calendar) {
	// The board's readings end at 1350. Anna herself sent last month's, which is 1520.
	dayMeter := association.addMeter("12", recordsapi.MeterTypeElectricityDay, "04418273")
	association.addMonthlyReadings(dates, dayMeter, 12, birchGroveConsumption[:len(birchGroveConsumption)-1])
	anna.Submissions = []Submission{
		{MeterExternalID: dayMeter, Value: "13500", SubmittedAt: dates.getTime(dates.getMonthDay(-2, 25), 16, 20), Decision: buildRejection("Does not match the meter")},
		{MeterExternalID: dayMeter, Value: "1520", SubmittedAt: dates.getTime(dates.getMonthDay(-1, 25), 12, 45), HasPhoto: true, Decision: accepted},
	}

	nightMeter := association.addMeter("12", recordsapi.MeterTypeElectricityNight, "04418273")
	association.addMonthlyReadings(dates, nightMeter, 5, []int64{14, 12, 15, 30, 52, 71, 80, 78, 64, 55, 63, 73})

	waterMeter := association.addMeter("12", recordsapi.MeterTypeWater, "7730912")
	for index, value := range []string{"0.4", "21.87", "47.305", "70.12", "84.215"} {
		association.addReading(waterMeter, value, dates.getMonthDay(index-7, 0))
	}
}

func addBirchGroveVotes(association *Association, anna *Account, dates calendar) {
	year, roadClosingDate := dates.now.Year(), dates.getMonthDay(-4, -1)
	association.addVote(dates, "budget", fmt.Sprintf("Budget for %d", year), dates.getDay(9), birchGroveEligibleCount,
		question{text: fmt.Sprintf("Approve the income and expense budget for %d", year)},
		question{text: "Set the membership fee at 5.50 ₽ per m² a quarter"},
		question{text: "Fit an automatic barrier at the north entrance"},
	)
	association.addVote(dates, "waste", "Waste contractor", dates.getDay(20), birchGroveEligibleCount,
		question{text: "Change to a contractor that collects twice a week in summer"},
	)
	association.addVote(dates, "road", "Road repair", roadClosingDate, birchGroveEligibleCount,
		question{fmt.Sprintf("Repair the main road in %d", roadClosingDate.Year()), [3]int{117, 17, 8}},
		question{"Collect 1,200 ₽ from each plot", [3]int{96, 34, 12}},
	)
	association.addVote(dates, "cameras", "Cameras at the gates", dates.getMonthDay(-8, 17), birchGroveEligibleCount,
		question{"Install video cameras at both gates", [3]int{52, 29, 6}},
	)
	anna.Ballots = []Ballot{
		{VoteExternalID: "waste", Choices: []memberapi.Choice{memberapi.ChoiceFor}, CastAt: dates.getTime(dates.getDay(-3), 19, 30)},
		{VoteExternalID: "road", Choices: []memberapi.Choice{memberapi.ChoiceFor, memberapi.ChoiceFor}, CastAt: dates.getTime(addDays(roadClosingDate, -6), 10, 15)},
	}
}

func addBirchGroveNews(association *Association, dates calendar) {
	association.addEvent(dates.getTimeToday(8, 30), dates.getTime(dates.getDay(12), 12, 0), "Board house", "Winter general meeting",
		"We will go through the budget and the plan for the north entrance.\n\n"+
			"Bring your passport, and a power of attorney if you come for a neighbour. The draft budget is at https://example.com/birch-grove/budget")
	association.addAnnouncement(dates.getTime(dates.getDay(-1), 17, 10), "Power off on Thursday",
		"The transformer will be serviced from 10:00 to 14:00. Switch off pumps and heaters beforehand.\n\n"+
			"If the power is not back by 15:00, call the board on +7 900 000-00-01.")
	association.addNews(recordsapi.NewsItemRecord{
		Type: recordsapi.NewsTypeAbout, PublishedAt: dates.getTime(dates.getDay(-9), 11, 0), Title: "Our story since 1968",
		Body: "The first forty plots were handed to workers of the instrument plant in the spring of 1968. " +
			"They drained the marsh by hand and planted the birches along the main road.\n\n" +
			"Today we have 210 members, our own well and transformer, and a pond that the children stock with carp.",
	})
	association.addAnnouncement(dates.getTime(dates.getDay(-14), 9, 45), "Snow clearing schedule",
		"The tractor comes every Friday morning and after heavy snowfall. Please do not leave cars on the road on those days.")
	association.addEvent(dates.getTime(dates.getDay(-100), 10, 0), dates.getTime(dates.getDay(-93), 10, 0), "Main gate", "Clean-up day",
		"We will clear the ditches and the bank of the pond. The board provides gloves, sacks and tea.")
}

func buildAnnasThreads(dates calendar) []Thread {
	penaltyDate, meterDate := dates.getMonthDay(0, -27), dates.getMonthDay(-7, 2)
	request := buildPDF("request.pdf", "To the board of Birch Grove", "", "Please repair the street light between plots 11 and 12.", "", "The owners of plots 10, 11, 12 and 13")
	return []Thread{
		{Subject: "Street light by plot 12", IsLastUnread: true, Messages: []Message{
			buildMemberMessage(dates.getTime(dates.getDay(-1), 18, 40), "The street light by our gate has been out since Friday. The request from the neighbours is attached.", request),
			buildBoardMessage(dates.getTimeToday(9, 12), "The electrician comes on Thursday and will replace the lamp.", nil),
		}},
		{Subject: "Penalty for " + dates.getMonthDay(0, -31).Month().String(), Messages: []Message{
			buildMemberMessage(dates.getTime(addDays(penaltyDate, -1), 20, 5), "Why is there a penalty of 45 ₽ on my membership fee?", nil),
			buildBoardMessage(dates.getTime(penaltyDate, 10, 30), "Your payment came 15 days after the due date. The charter sets 0.1% of the unpaid sum for each day.", nil),
			buildMemberMessage(dates.getTime(penaltyDate, 11, 2), "Thank you, that is clear now", nil),
		}},
		{Subject: "New water meter", Messages: []Message{
			buildMemberMessage(dates.getTime(addDays(meterDate, -2), 14, 25), "We have fitted a water meter on plot 12, No. 7730912. Could you register it?", nil),
			buildBoardMessage(dates.getTime(meterDate, 9, 50), "The meter is registered", nil),
		}},
	}
}
