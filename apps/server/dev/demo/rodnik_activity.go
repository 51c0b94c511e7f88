package demo

import (
	"fmt"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"
)

const rodnikEligibleCount = 347

func addRodnikActivity(association *Association, dates calendar) {
	addRodnikNews(association, dates)
	galina := Account{Email: "galina@example.com", Locale: i18n.Russian, Threads: buildGalinasThreads(dates)}
	addRodnikMeters(association, &galina, dates)
	addRodnikVotes(association, &galina, dates)
	association.Accounts = []Account{galina}
}

func addRodnikMeters(association *Association, galina *Account, dates calendar) {
	// The board's readings end at 1456. Galina herself sent last month's, which is 1520.
	meter := association.addMeter("15-16", recordsapi.MeterTypeElectricitySingle, "011695142337")
	association.addMonthlyReadings(dates, meter, 201, rodnikConsumption[:len(rodnikConsumption)-1])

	replacedMeter := association.addMeter("15-16", recordsapi.MeterTypeElectricitySingle, "0458812")
	association.Meters[len(association.Meters)-1].Archived = new(true)
	association.addReading(replacedMeter, "8392", dates.getMonthDay(-16, readingDay))
	association.addReading(replacedMeter, "8450", dates.getMonthDay(-15, readingDay))

	waterMeter := association.addMeter("15-16", recordsapi.MeterTypeWater, "21-084316")
	for index, value := range []string{"112.48", "126.48", "157.48", "166.48"} {
		association.addReading(waterMeter, value, dates.getMonthDay(-12+3*index, 0))
	}
	galina.Submissions = []Submission{
		{MeterExternalID: meter, Value: "14560", SubmittedAt: dates.getTime(dates.getMonthDay(-2, 25), 15, 0), Decision: buildRejection("Похоже, в показаниях лишняя цифра")},
		{MeterExternalID: meter, Value: "1520", SubmittedAt: dates.getTime(dates.getMonthDay(-1, 25), 13, 10), HasPhoto: true, Decision: accepted},
		{MeterExternalID: waterMeter, Value: "169.735", SubmittedAt: dates.getTime(dates.getDay(-1), 12, 30), HasPhoto: true},
	}
}

func addRodnikVotes(association *Association, galina *Account, dates calendar) {
	year, roadClosingDate := dates.now.Year(), dates.getMonthDay(-4, 20)
	association.addVote(dates, "budget", fmt.Sprintf("Приходно-расходная смета на %d год", year), dates.getDay(11), rodnikEligibleCount,
		question{text: fmt.Sprintf("Утвердить приходно-расходную смету товарищества на %d год и её финансово-экономическое обоснование", year)},
		question{text: "Сохранить членский взнос в размере 1 500 ₽ за сотку в год"},
		question{text: "Поручить правлению заключить договор с региональным оператором на вывоз твёрдых коммунальных отходов"},
	)
	association.addVote(dates, "auditors", "Выборы ревизионной комиссии", dates.getDay(18), rodnikEligibleCount,
		question{text: "Избрать ревизионную комиссию из трёх человек сроком на два года"},
	)
	association.addVote(dates, "road", "Ремонт подъездной дороги и водоотводных канав", roadClosingDate, rodnikEligibleCount,
		question{"Отремонтировать подъездную дорогу от трассы до главных ворот", [3]int{188, 21, 9}},
		question{"Установить целевой взнос 2 450 ₽ с участка", [3]int{141, 58, 19}},
	)
	association.addVote(dates, "gas", "Газификация товарищества", dates.getMonthDay(-9, 12), rodnikEligibleCount,
		question{"Заказать проект газораспределительной сети", [3]int{84, 47, 11}},
	)
	galina.Ballots = []Ballot{
		{VoteExternalID: "auditors", Choices: []memberapi.Choice{memberapi.ChoiceAbstain}, CastAt: dates.getTime(dates.getDay(-2), 20, 10)},
		{VoteExternalID: "road", Choices: []memberapi.Choice{memberapi.ChoiceFor, memberapi.ChoiceAgainst}, CastAt: dates.getTime(addDays(roadClosingDate, -4), 9, 40)},
	}
}

func addRodnikNews(association *Association, dates calendar) {
	association.addEvent(dates.getTimeToday(8, 0), dates.getTime(dates.getDay(13), 11, 0), "Площадка у здания правления", "Общее собрание членов товарищества",
		"Обсудим смету и вывоз мусора. Регистрация начнётся за полчаса.\n\n"+
			"Возьмите паспорт, а если представляете соседа — доверенность. Проект сметы: https://example.com/rodnik/smeta")
	association.addAnnouncement(dates.getTime(dates.getDay(-2), 16, 20), "Плановое отключение электроэнергии",
		"В четверг с 10:00 до 14:00 будут обслуживать трансформаторную подстанцию. Заранее выключите насосы и обогреватели.\n\n"+
			"Телефон правления: +7 900 000-00-02.")
	association.addAnnouncement(dates.getTime(dates.getDay(-17), 10, 5), "Показания счётчиков — до 25-го числа",
		"Передавайте показания каждый месяц, даже если они не изменились. По возможности прикладывайте фотографию счётчика.")
	association.AboutUpdatedAt = new(dates.getTime(dates.getDay(-8), 12, 0))
	association.Details.AboutText = new("Товарищество основали в 1974 году работники приборостроительного завода. " +
		"Название ему дал родник у северных ворот: воду из него берут до сих пор.\n\n" +
		"Сейчас у нас 347 садоводов, своя скважина и детская площадка. Правление принимает по субботам с 11:00 до 14:00.")
}

func buildGalinasThreads(dates calendar) []Thread {
	answerDate := dates.getMonthDay(-1, 6)
	return []Thread{
		{Subject: "Упавшая берёза у участка 15-16", IsLastUnread: true, Messages: []Message{
			buildMemberMessage(dates.getTime(dates.getDay(-1), 17, 25), "Добрый день! После ветра на проезд упала берёза, машина не проходит. Заявление прилагаю.",
				buildPDF("Заявление №5.pdf", "SNT Rodnik", "", "Request No. 5: a fallen birch blocks the road by plot 15-16.")),
			buildBoardMessage(dates.getTimeToday(8, 47), "Галина Вениаминовна, спасибо. Завтра утром распилим и вывезем.", nil),
		}},
		{Subject: "Перерасчёт за электроэнергию", Messages: []Message{
			buildMemberMessage(dates.getTime(addDays(answerDate, -2), 19, 0), "Мне начислили больше, чем показывает счётчик. Проверьте, пожалуйста.", nil),
			buildBoardMessage(dates.getTime(answerDate, 11, 15), "Сняли контрольные показания: разница 35 кВт·ч. Перерасчёт сделали, акт прилагаем.",
				buildPDF("Акт сверки.pdf", "SNT Rodnik", "", "Reconciliation for plot 15-16: 35 kWh, 286.30 RUB credited.")),
			buildMemberMessage(dates.getTime(answerDate, 12, 3), "Спасибо, теперь всё сходится", nil),
		}},
	}
}
