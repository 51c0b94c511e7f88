package demo

import (
	"fmt"
	"strings"
	"time"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"
)

const (
	stressMessageCount  = 500
	stressQuestionCount = 15
	// Every fifth message is the member's, which stays below a user's daily limit.
	stressMemberMessageInterval = 5

	stressTitle     = "Внеочередное общее собрание по вопросам газификации, межевания земель общего пользования и внесения изменений в устав товарищества"
	stressParagraph = "Утвердить финансово-экономическое обоснование размера целевых взносов на проектирование, согласование и строительство " +
		"газораспределительной сети, поручив председателю заключить договоры с подрядчиками и отчитаться перед ревизионной комиссией. "
)

func addStressActivity(association *Association, dates calendar) {
	meter := association.addMeter(stressPlotNumber, recordsapi.MeterTypeElectricitySingle, "0116951423370099-АБВГ-2045/2046")
	association.addMonthlyReadings(dates, meter, 9_000_000, []int64{3, 120_000, 0, 45_678, 7, 99_999, 1, 250_000, 12_345, 80_000, 5, 300_000})
	association.addReading(meter, "9999998.999", dates.getMonthDay(-1, readingDay+1))

	openQuestions, closedQuestions := make([]question, stressQuestionCount), make([]question, stressQuestionCount)
	for index := range openQuestions {
		text := fmt.Sprintf("Очередь строительства № %d. %s", index+1, strings.Repeat(stressParagraph, 1+index%3))
		openQuestions[index] = question{text: text}
		closedQuestions[index] = question{text, [3]int{12_345 - 881*index, 880 * index, index}}
	}
	association.addVote(dates, "open", stressTitle, dates.getDay(3), 23_456, openQuestions...)
	association.addVote(dates, "closed", stressTitle, dates.getDay(-60), 23_456, closedQuestions...)

	association.addEvent(dates.getTimeToday(7, 0), dates.getTime(dates.getDay(30), 10, 30),
		"Актовый зал дома культуры электромашиностроителей, второй этаж, вход со стороны Краснознамённого переулка",
		stressTitle, strings.Repeat(stressParagraph+"\n\n", 30))

	association.Accounts = []Account{{
		Email: "stress@example.com", Locale: i18n.Russian,
		Submissions: []Submission{{
			MeterExternalID: meter, Value: "9999999.999", SubmittedAt: dates.getTime(dates.getMonthDay(-1, readingDay+2), 12, 0), Decision: buildRejection(stressParagraph),
		}},
		Threads: []Thread{buildStressThread(dates)},
	}}
}

func buildStressThread(dates calendar) Thread {
	texts := []string{
		stressParagraph, "Да", "Документы получили, ответим после заседания правления.",
		"https://example.com/" + strings.Repeat("gazoraspredelenie", 8), strings.Repeat(stressParagraph, 4), "Уточним у подрядчика 👍",
	}
	thread := Thread{Subject: stressTitle, IsLastUnread: true, Messages: make([]Message, stressMessageCount)}
	for index := range thread.Messages {
		createdAt := dates.now.Add(time.Duration(index-stressMessageCount) * 5 * time.Hour)
		thread.Messages[index] = buildBoardMessage(createdAt, texts[index%len(texts)], nil)
		if index%stressMemberMessageInterval == 0 {
			thread.Messages[index].Author = memberapi.MessageAuthorMember
		}
	}
	thread.Messages[stressMessageCount-2].Attachment = buildPDF(
		"Финансово-экономическое обоснование размера целевых взносов, окончательная редакция с приложениями.pdf", "Cost estimate for the gas network")
	return thread
}
