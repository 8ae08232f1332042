{{define "header"}}<!doctype html>
<html lang="{{.Language}}" dir="{{.Translate "rtl" "ltr"}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{.Translate "عِزوة" "Ezwa"}}{{with .Tribe.Name}} · {{.}}{{end}}</title>
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/site.css">
</head>
<body>
  <header>
    <img src="/static/logo.svg" alt="" width="80" height="80">
    <strong>{{.Translate "عِزوة" "Ezwa"}}</strong>
    {{with .Tribe.Name}}<span>{{.}}</span>{{end}}
  </header>
  <main>
{{end}}

{{define "footer"}}
  </main>
  <footer>
    <a href="/terms?lang={{.Language}}">{{.Translate "شروط الاستخدام" "Terms of use"}}</a>
    <a href="/privacy?lang={{.Language}}">{{.Translate "سياسة الخصوصية" "Privacy policy"}}</a>
    <a href="/delete-account?lang={{.Language}}">{{.Translate "حذف الحساب" "Delete your account"}}</a>
    {{with .Tribe.ContactEmail}}<a href="mailto:{{.}}" dir="ltr">{{.}}</a>{{end}}
    {{if not .AppLink}}<a href="?lang={{.Translate "en" "ar"}}">{{.Translate "English" "العربية"}}</a>{{end}}
  </footer>
</body>
</html>
{{end}}

{{define "landing"}}{{template "header" .}}
    <h1>{{.Translate "حيّاك الله" "Welcome"}}</h1>
    <p>{{.Translate "أخبار ربعك ومناسباتهم في تطبيق عِزوة، ولا يراها إلا أعضاؤه." "Your tribe’s news and occasions are in the Ezwa app, for its members only."}}</p>
    <a class="button" href="{{.AppLink}}">{{.Translate "افتح في التطبيق" "Open in the app"}}</a>
    {{with .Config.AppStoreURL}}<a class="button outlined" href="{{.}}">App Store</a>{{end}}
    {{with .Config.PlayStoreURL}}<a class="button outlined" href="{{.}}">Google Play</a>{{end}}
{{template "footer" .}}{{end}}

{{define "legal"}}{{template "header" .}}
    <h1>{{.Document.Title}}</h1>
    {{range .Document.Sections}}
    <h2>{{.Heading}}</h2>
    <p>{{.Body}}</p>
    {{end}}
{{template "footer" .}}{{end}}

{{define "deletionError"}}
  {{- $code := .Deletion.ErrorCode}}
  {{- if eq $code "invalid_phone" "phone_country_not_allowed"}}{{.Translate "تأكد من رقم الجوال." "Check the mobile number."}}
  {{- else if eq $code "invalid_otp"}}{{.Translate "الرمز غير صحيح أو انتهت صلاحيته." "The code is wrong or has expired."}}
  {{- else if eq $code "otp_send_limit" "otp_attempts_exceeded"}}{{.Translate "محاولات كثيرة. انتظر قليلًا ثم أعد المحاولة." "Too many tries. Wait a little and try again."}}
  {{- else}}{{.Translate "تعذّر إتمام الطلب. أعد المحاولة أو تواصل مع المشرفين." "That did not work. Try again, or contact the admins."}}
  {{- end}}
{{- end}}

{{define "deletion"}}{{template "header" .}}
    <h1>{{.Translate "حذف الحساب" "Delete your account"}}</h1>
    {{if .Deletion.IsDeleted}}
    <p role="status">{{.Translate "حُذف حسابك ومُسحت بياناتك." "Your account is deleted and your data is erased."}}</p>
    {{else}}
    <p>{{.Translate "الحذف نهائي: يمسح اسمك ورقمك وما نشرته، وتفقد رصيدك. تبقى سجلات الشراء بلا اسم ولا رقم. ألغِ اشتراك بلس من المتجر بنفسك." "Deletion is final: it erases your name, your number and your posts, and you lose your balance. Purchase records remain without your name or number. Cancel Plus in the store yourself."}}</p>
    <form method="post">
      <label for="phone">{{.Translate "رقم الجوال" "Mobile number"}}</label>
      <input id="phone" name="phone" type="tel" dir="ltr" autocomplete="tel" required value="{{.Deletion.Phone}}" {{if .Deletion.IsCodeSent}}readonly{{end}}>
      {{if .Deletion.IsCodeSent}}
      <label for="code">{{.Translate "رمز التحقق" "Verification code"}}</label>
      <input id="code" name="code" inputmode="numeric" dir="ltr" autocomplete="one-time-code" required>
      {{end}}
      {{if .Deletion.ErrorCode}}<p class="error" role="alert">{{template "deletionError" .}}</p>{{end}}
      {{if .Deletion.IsCodeSent}}
      <button class="button destructive">{{.Translate "احذف حسابي نهائيًا" "Delete my account for good"}}</button>
      {{else}}
      <button class="button">{{.Translate "أرسل الرمز" "Send the code"}}</button>
      {{end}}
    </form>
    <p>{{.Translate "إن كنت تدخل بحساب Apple فاحذف حسابك من التطبيق: المزيد، ثم الخصوصية." "If you sign in with Apple, delete your account in the app: More, then Privacy."}}</p>
    {{end}}
{{template "footer" .}}{{end}}
