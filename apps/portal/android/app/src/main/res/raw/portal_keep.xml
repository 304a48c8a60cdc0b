<!-- Notifee finds this icon by name, which resource shrinking can't see. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification"/>
